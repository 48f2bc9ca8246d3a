import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useHardwareBack } from '../../hooks/use-hardware-back';
import { useIsShortLandscape } from '../../hooks/use-is-short-landscape';
import { registerOpenSheet } from '../../stores/open-sheets';
import { SPACING, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { SheetLayer } from './SheetLayer';

export interface SheetProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called for Back, a tap on the scrim and a drag down. It must unmount the sheet. */
  onClose(): void;
  /** Ignores the scrim and the drag, for a sheet where closing by accident loses something. */
  isAnswerRequired?: boolean;
  /** Buttons from left to right; the main one comes last. */
  actions?: ButtonProps[];
  children?: ReactNode;
}

/**
 * A modal bottom sheet that is open while it is mounted. Its content renders through a portal, one
 * commit late, so a text field inside it takes `defaultValue` instead of `value`.
 */
export function Sheet({
  title,
  message,
  icon,
  tone,
  onClose,
  isAnswerRequired = false,
  actions,
  children,
}: SheetProps) {
  const sheetId = useId();
  const isShortLandscape = useIsShortLandscape();

  useHardwareBack(onClose);
  useEffect(() => {
    // A sheet opens behind a keyboard that is already visible.
    Keyboard.dismiss();
    return registerOpenSheet(sheetId);
  }, [sheetId]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Portal>
      <SheetLayer
        sheetId={sheetId}
        title={title}
        onDismiss={isAnswerRequired ? undefined : onClose}
      >
        {icon && !isShortLandscape && <IconTile name={icon} tone={tone} size={48} />}
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message && <AppText color="textSecondary">{message}</AppText>}
        </View>
        {children}
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} style={styles.action} />
            ))}
          </View>
        )}
      </SheetLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
