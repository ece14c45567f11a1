import { useRef, useState } from 'react';
import { refusalOf, type Refusal } from '@/stores/editing/refusal';

/** Runs a form's steps one at a time, and keeps which is under way and why the last one failed. */
export function useAttempt() {
  const [busy, setBusy] = useState<string | null>(null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const underWay = useRef(false);

  async function attempt(name: string, step: () => Promise<unknown>) {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(name);
    setRefusal(null);
    try {
      await step();
    } catch (error) {
      setRefusal(refusalOf(error));
    }
    underWay.current = false;
    setBusy(null);
  }

  return { busy, refusal, attempt, clear: () => setRefusal(null) };
}
