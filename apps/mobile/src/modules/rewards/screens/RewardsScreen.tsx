import { type ReactElement, useContext, useMemo, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { ScreenNoticeContext } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScreenList } from "@/components/layout/ScreenList";
import { Sheet } from "@/components/overlays/Sheet";
import { RowGroupItem } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { Skeleton } from "@/components/states/Skeleton";
import { Text } from "@/components/Text";
import { FirstLoadBoundary } from "@/sync/FirstLoadBoundary";
import { useSunsetEntries, useUser } from "@/sync/hooks";
import { useRefreshControl } from "@/sync/useRefreshControl";
import { makeStyles, space, useTheme } from "@/theme";
import { SUNSET_SCENE_COLORS } from "@/theme/sunsetScene";

import { EarningRules } from "../components/EarningRules";
import { LedgerRow } from "../components/LedgerRow";
import { RewardsOverview } from "../components/RewardsOverview";
import { sortNewestFirst } from "../model/ledger";

const RULES_TITLE = "How to earn sunsets";

export function RewardsScreen(): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  const entries = useSunsetEntries();
  const history = useMemo(() => sortNewestFirst(entries), [entries]);

  return (
    <View style={styles.screen}>
      <RewardsHeader />
      <ScreenList
        data={history}
        refreshControl={refreshControl}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === history.length - 1}>
            <LedgerRow entry={item} />
          </RowGroupItem>
        )}
        ListHeaderComponent={
          <>
            <RewardsOverview />
            <SectionHeader title="History" />
          </>
        }
        ListEmptyComponent={<EmptyHistory />}
      />
    </View>
  );
}

/** Continues the scene's sky to the top edge, in place of the gradient of `Screen`. */
function RewardsHeader(): ReactElement {
  const { sky } = SUNSET_SCENE_COLORS[useTheme().scheme];
  const insets = useSafeAreaInsets();
  const notice = useContext(ScreenNoticeContext);
  const { rewardRules } = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: sky[0] }}>
      {notice}
      <ScreenHeader
        title="Rewards"
        action={<IconButton icon="help" label={RULES_TITLE} onPress={() => setIsSheetOpen(true)} />}
      />
      {isSheetOpen && (
        <Sheet title={RULES_TITLE} onClose={() => setIsSheetOpen(false)}>
          <EarningRules rules={rewardRules} />
        </Sheet>
      )}
    </View>
  );
}

function EmptyHistory(): ReactElement {
  const styles = useStyles();
  const { rewardRules } = useUser();
  return (
    <FirstLoadBoundary skeleton={<Skeleton shape="rows" count={3} />}>
      <Text color="textSecondary" style={styles.emptyMessage}>
        No sunsets yet. Here's how to earn your first.
      </Text>
      <EarningRules rules={rewardRules} />
    </FirstLoadBoundary>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  emptyMessage: { marginBottom: space.md, paddingHorizontal: space.xs },
}));
