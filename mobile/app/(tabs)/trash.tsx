import TrashScreen from '@/components/lists/TrashScreen';

export default function TrashRoute() {
  return <TrashScreen />;
}
