import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useStores";

/** Returns the whole seconds left until `endTime`, in epoch milliseconds. */
export function useCountdown(endTime: number): number {
  const { clock } = useServices();
  const [, setTickCount] = useState(0);
  // Reading the clock, not counting ticks: timers pause while the user is in their mail app.
  const remainingSeconds = Math.max(0, Math.ceil((endTime - clock.now()) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setTickCount((count) => count + 1), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
