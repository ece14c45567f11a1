import Banner from './Banner';

interface ErrorBannerProps {
  text: string | null | undefined;
}

/** Why a form's step failed, where no field can show that. Nothing if there is no text. */
export default function ErrorBanner({ text }: ErrorBannerProps) {
  return text ? <Banner hue="red" icon="exclamation-circle" text={text} /> : null;
}
