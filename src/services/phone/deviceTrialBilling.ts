import * as z from "zod/mini";

import { DAY_MS, type Entitlement, NO_ENTITLEMENT } from "@/lib/entitlement";
import { type Billing, BillingRefusedError, type Plan } from "@/services/billing";
import type { Clock } from "@/services/clock";
import type { SecureStorage } from "@/services/storage";

const TRIAL_KEY = "deviceTrial";
const TRIAL_PLAN: Plan = { id: "device-trial", trialDays: 7, price: null };

const trialRecordSchema = z.object({ formatVersion: z.literal(1), startedAt: z.number() });
type TrialRecord = z.infer<typeof trialRecordSchema>;

/** Billing without a vendor: one free trial for each device. It never charges. */
export class DeviceTrialBilling implements Billing {
  private readonly secureStorage: SecureStorage;
  private readonly clock: Clock;

  constructor({ secureStorage, clock }: { secureStorage: SecureStorage; clock: Clock }) {
    this.secureStorage = secureStorage;
    this.clock = clock;
  }

  async getPlans(): Promise<Plan[]> {
    return (await this.readTrialRecord()) === null ? [TRIAL_PLAN] : [];
  }

  async startTrial(planId: string): Promise<Entitlement> {
    const plans = await this.getPlans();
    if (!plans.some((plan) => plan.id === planId)) {
      throw new BillingRefusedError(`planId "${planId}" is not available on this device`);
    }
    const record: TrialRecord = { formatVersion: 1, startedAt: this.clock.now() };
    await this.secureStorage.setItem(TRIAL_KEY, JSON.stringify(record));
    return this.getEntitlement();
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    const record = await this.readTrialRecord();
    if (record === null) return NO_ENTITLEMENT;

    const now = this.clock.now();
    const expiresAt = record.startedAt + TRIAL_PLAN.trialDays * DAY_MS;
    // The lower bound stops a clock set before `startedAt` from lengthening the trial.
    const isRunning = now >= record.startedAt && now < expiresAt;
    return { active: isRunning, inTrial: isRunning, expiresAt };
  }

  async manage(): Promise<"nothingBilled"> {
    return "nothingBilled";
  }

  /** Rejects on an invalid record, so that it is neither overwritten nor read as "no trial yet". */
  private async readTrialRecord(): Promise<TrialRecord | null> {
    const json = await this.secureStorage.getItem(TRIAL_KEY);
    return json === null ? null : trialRecordSchema.parse(JSON.parse(json));
  }
}
