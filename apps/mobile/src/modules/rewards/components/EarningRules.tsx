import type { ReactElement } from "react";

import type { RewardRules, SunsetReason } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Text } from "@/components/Text";
import { formatHourCount } from "@/lib/time";

import { formatAmount, REASON_ICONS } from "../model/ledger";

interface RuleRowProps {
  reason: SunsetReason;
  title: string;
  subtitle: string;
  amount: number;
}

export function EarningRules({ rules }: { rules: RewardRules }): ReactElement {
  return (
    <RowGroup>
      <RuleRow
        reason="task_done"
        title="Finish a task"
        subtitle="Any kind counts"
        amount={rules.taskDoneAmount}
      />
      <RuleRow
        reason="early_bonus"
        title="Finish early"
        subtitle={`At least ${formatHourCount(rules.earlyBonusHours)} before it's due`}
        amount={rules.earlyBonusAmount}
      />
      <RuleRow
        reason="streak"
        title="Keep a streak"
        subtitle={`Every ${rules.streakBonusDays} days in a row`}
        amount={rules.streakBonusAmount}
      />
      <RuleRow
        reason="milestone"
        title="Reach a milestone"
        subtitle={`At ${rules.milestoneCounts.join(", ")} tasks`}
        amount={rules.milestoneAmount}
      />
    </RowGroup>
  );
}

function RuleRow({ reason, amount, ...texts }: RuleRowProps): ReactElement {
  return (
    <ListRow
      {...texts}
      icon={REASON_ICONS[reason]}
      trailing={
        <Text variant="button" color="sunset">
          {formatAmount(amount)}
        </Text>
      }
    />
  );
}
