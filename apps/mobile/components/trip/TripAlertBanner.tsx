import { listTripAlerts, type Alert, type Leg, type Network } from '@pylon/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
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
}

function formatTitle(network: Network, { severity, lineIds }: Alert): string {
  const { label } = SEVERITY_DISPLAY[severity];
  return lineIds.length === 0 ? label : `${label} · ${formatLineNames(network, lineIds)}`;
}

/** Shows the operator's most severe alert for `legs`, and the others on request. */
export function TripAlertBanner({ legs }: TripAlertBannerProps): ReactElement | null {
  const network = useNetwork();
  const currentTime = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data = [], status } = useAlerts();
  const alerts = listTripAlerts(network, data, legs, currentTime);
  if (alerts.length === 0) return null;

  const ageMs = currentTime - (status.observationTime ?? currentTime);
  const ageNote = status.kind === 'live' ? '' : ` (Checked ${formatAge(ageMs)})`;
  const visibleAlerts = isExpanded ? alerts : alerts.slice(0, 1);
  const toggleAction = {
    label: isExpanded ? 'Show fewer alerts' : `Show ${formatCount(alerts.length - 1, 'more alert')}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View style={styles.list}>
      {visibleAlerts.map(alert => (
        <NoticeBanner
          key={alert.id}
          tone={SEVERITY_DISPLAY[alert.severity].tone}
          icon={SEVERITY_DISPLAY[alert.severity].icon}
          title={formatTitle(network, alert)}
          message={alert.text + ageNote}
          action={alerts.length > 1 && alert === visibleAlerts.at(-1) ? toggleAction : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
