import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useStores";
import type { Plan } from "@/services/billing";

export type PlansRequest =
  | { status: "loading" }
  | { status: "failed" }
  | { status: "loaded"; plans: Plan[] };

export function usePlans(): { request: PlansRequest; retry: () => void } {
  const { billing } = useServices();
  const [request, setRequest] = useState<PlansRequest>({ status: "loading" });
  const isLoading = request.status === "loading";

  useEffect(() => {
    if (!isLoading) return;
    billing.getPlans().then(
      (plans) => setRequest({ status: "loaded", plans }),
      () => setRequest({ status: "failed" }),
    );
  }, [billing, isLoading]);

  return { request, retry: () => setRequest({ status: "loading" }) };
}
