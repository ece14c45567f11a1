import 'react-native';

// Props that react-native-web adds, and that a phone ignores.
declare module 'react-native' {
  interface ViewProps {
    dataSet?: Record<string, string | undefined>;
    'aria-current'?: 'page' | boolean | 'date';
    'aria-pressed'?: boolean;
  }
  interface PressableProps {
    href?: string;
    hrefAttrs?: { target: string; rel: string };
  }
  interface TextProps {
    'aria-level'?: number;
  }
  interface TextInputProps {
    'aria-invalid'?: boolean;
    'aria-describedby'?: string;
  }
}
