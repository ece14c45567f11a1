import type { ErrorBoundaryProps } from 'expo-router';
import AppRoot from '@/components/shell/AppRoot';
import Themed from '@/components/shell/Themed';
import Trouble from '@/components/shell/Trouble';
import { useCrashReport } from '@/hooks/shell/useCrashReport';
import { takeBrowserLink } from '@/stores/capture/browserLink';

takeBrowserLink();

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  useCrashReport(error);
  return (
    <Themed>
      <Trouble
        title="Something went wrong"
        hint="Everything that you saved is still on this device."
        onRetry={() => void retry()}
      />
    </Themed>
  );
}

export default AppRoot;
