import NextActions from '@/components/actions/NextActions';

export default function NextRoute() {
  return <NextActions />;
}
