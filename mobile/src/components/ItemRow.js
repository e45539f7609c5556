import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../styles/tokens';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { PressArea } from './PressArea';
import { StatusPill } from './StatusPill';

// Below this width, measured in unscaled text points, a pill beside the title would squeeze it.
const MIN_INLINE_STATUS_WIDTH = 350;

/**
 * A row of a `RowGroup` or a grouped `PagedList`.
 * It starts with `leading` or a circle of `icon` and `tone`, and ends with `status` (StatusPill props),
 * `trailing` or a chevron. `action` is a control that sits outside the row's own press area.
 * Text is cut after two lines unless `isExpanded`.
 */
export function ItemRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  status,
  trailing,
  action,
  isExpanded = false,
  onPress,
  ...pressProps
}) {
  const { width, fontScale } = useWindowDimensions();
  const isStatusInline = width / fontScale >= MIN_INLINE_STATUS_WIDTH;
  const hasChevron = onPress && !(status && isStatusInline) && trailing === undefined && !action;
  const maxLineCount = isExpanded ? undefined : 2;
  const Content = onPress ? PressArea : View;

  return (
    <View style={styles.row}>
      <Content onPress={onPress} style={styles.content} {...pressProps}>
        {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={maxLineCount}>
            {title}
          </AppText>
          {Boolean(subtitle) && <Caption numberOfLines={maxLineCount}>{subtitle}</Caption>}
          {status && !isStatusInline && <StatusPill {...status} style={styles.stackedStatus} />}
        </View>
        {status && isStatusInline && <StatusPill {...status} />}
        {trailing}
        {hasChevron && <Icon name="chevron-right" color={colors.icon} />}
      </Content>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  stackedStatus: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
