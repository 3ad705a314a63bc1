import { type ReactElement, useState } from "react";

import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { useUser } from "@/sync/hooks";
import { buildLeadHoursChange } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

import { formatLeadTime, LEAD_TIME_OPTIONS, type LeadTimeKind } from "../model/leadTimes";

interface LeadTimeRowProps {
  kind: LeadTimeKind;
  title: string;
  icon: IconName;
}

export function LeadTimeRow({ kind, title, icon }: LeadTimeRowProps): ReactElement {
  const user = useUser();
  const { mutate } = useMutations();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const leadHours = user.reminderLeadHours[kind];

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatLeadTime(leadHours)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={LEAD_TIME_OPTIONS}
          value={leadHours}
          onChange={(value) => mutate(buildLeadHoursChange(user.id, { [kind]: value }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
