import { listTripAlerts, type Alert, type Leg, type Network } from '@pylon/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useClock';
import { useAlerts } from '@/hooks/useLiveData';
import { useNetwork } from '@/hooks/useStaticData';
import { SEVERITY_DISPLAY } from '@/utils/format-alerts';
import { formatLineNames } from '@/utils/format-lines';
import { formatCount } from '@/utils/format-text';
import { formatAge } from '@/utils/format-time';

interface TripAlertBannerProps {
  /** The rest of the trip. */
  legs: Leg[];
  /** The lines of the alert's text that show until the banner is expanded. */
  collapsedLineCount: number;
}

function formatTitle(network: Network, { severity, lineIds }: Alert): string {
  const { label } = SEVERITY_DISPLAY[severity];
  return lineIds.length === 0 ? label : `${label} · ${formatLineNames(network, lineIds)}`;
}

/** Shows the start of the operator's most severe alert for `legs`. A press shows every alert in full. */
export function TripAlertBanner({ legs, collapsedLineCount }: TripAlertBannerProps): ReactElement | null {
  const network = useNetwork();
  const currentTime = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data = [], status } = useAlerts();
  const alerts = listTripAlerts(network, data, legs, currentTime);
  if (alerts.length === 0) return null;

  const ageMs = currentTime - (status.observationTime ?? currentTime);
  const ageNote = status.kind === 'live' ? '' : ` (Checked ${formatAge(ageMs)})`;
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, 1);
  const hiddenCount = alerts.length - visibleAlerts.length;
  const countNote = hiddenCount === 0 ? '' : ` · ${formatCount(hiddenCount, 'more alert')}`;
  return (
    <View style={styles.list}>
      {visibleAlerts.map(alert => (
        <NoticeButton
          key={alert.id}
          tone={SEVERITY_DISPLAY[alert.severity].tone}
          icon={SEVERITY_DISPLAY[alert.severity].icon}
          title={formatTitle(network, alert) + countNote}
          message={alert.text + ageNote}
          maxMessageLineCount={isExpanded ? undefined : collapsedLineCount}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          accessibilityHint={isExpanded ? 'Collapses the alerts' : 'Shows every alert in full'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
