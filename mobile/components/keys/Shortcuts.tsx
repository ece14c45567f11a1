/** The desktop's keys and their help. A phone has no such keys. */
export default function Shortcuts(): React.ReactNode {
  return null;
}
