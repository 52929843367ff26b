import type { Trip } from '@pylon/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ICON_SIZES, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { joinLabelParts } from '@/utils/format-text';
import { formatSpokenTripEndpoints, formatTripEndpoints, getFavoriteName } from '@/utils/format-trips';
import { formatAlertWindow } from './alert-window-text';
import { SwipeToDelete } from './SwipeToDelete';

const HANDLE_WIDTH = ICON_SIZES.header + 2 * SCREEN_GUTTER;

interface EditableFavoriteRowProps {
  favorite: Trip;
  onPress: () => void;
  onDelete: () => Promise<unknown>;
  /** Omitted for the first row. */
  onMoveUp?: () => void;
  /** Omitted for the last row. */
  onMoveDown?: () => void;
}

/** Each gesture, dragging and swiping, is also an accessibility action. */
export function EditableFavoriteRow({
  favorite,
  onPress,
  onDelete,
  onMoveUp,
  onMoveDown,
}: EditableFavoriteRowProps): ReactElement {
  const network = useNetwork();
  const [isSwipedOpen, setIsSwipedOpen] = useState(false);
  const name = getFavoriteName(favorite);
  const windowText = favorite.alertWindow && formatAlertWindow(favorite.alertWindow);
  const actions = [
    { name: 'moveUp', label: 'Move up', handler: onMoveUp },
    { name: 'moveDown', label: 'Move down', handler: onMoveDown },
    { name: 'delete', label: 'Delete', handler: onDelete },
  ].filter(action => action.handler);

  return (
    <SwipeToDelete onDelete={onDelete} onOpenChange={setIsSwipedOpen}>
      <ListRow
        accessibilityLabel={joinLabelParts([
          name,
          formatSpokenTripEndpoints(network, favorite),
          `alerts ${windowText ?? 'off'}`,
        ])}
        accessibilityHint="Edits the name and alerts"
        accessibilityActions={actions.map(action => ({ name: action.name, label: action.label }))}
        onAccessibilityAction={event =>
          void actions.find(action => action.name === event.nativeEvent.actionName)?.handler?.()
        }
        onPress={() => !isSwipedOpen && onPress()}
        style={styles.row}
      >
        <View style={styles.content}>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="metadata" color="textMuted">
            {formatTripEndpoints(network, favorite)}
          </AppText>
          <View style={styles.alertWindow}>
            <Icon
              name={windowText ? 'notifications' : 'notifications-off-outline'}
              size={ICON_SIZES.inline}
              color="textMuted"
            />
            <AppText variant="metadata" color="textMuted">
              {windowText ?? 'Alerts off'}
            </AppText>
          </View>
        </View>
      </ListRow>
      <View style={styles.handleArea}>
        <Sortable.Handle style={styles.handle}>
          <Icon name="reorder-three" size={ICON_SIZES.header} color="textSubtle" />
        </Sortable.Handle>
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SCREEN_GUTTER, paddingRight: HANDLE_WIDTH - SCREEN_GUTTER },
  content: { flex: 1, gap: SPACING.xs },
  alertWindow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  handleArea: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
  handle: { padding: SCREEN_GUTTER },
});
