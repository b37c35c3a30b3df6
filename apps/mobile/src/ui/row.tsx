import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Press, type PressProps } from './press';
import { Text } from './text';
import { GUTTER, themedStyles, type Colours } from './theme';

export interface RowProps extends Pick<
  PressProps,
  'onPress' | 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  title: string;
  /** Where the title can be as long as a catalogue's names. */
  titleLines?: number;
  detail?: string;
  icon?: IconName;
  colour?: keyof Colours;
  leading?: ReactNode;
  /** Part of the row's own target. A row that opens something shows a chevron unless this is given. */
  trailing?: ReactNode;
  /** A button of its own, beside the row's target. */
  action?: ReactNode;
  children?: ReactNode;
}

/** An edge-to-edge line of a list. */
export function Row({
  title,
  titleLines,
  detail,
  icon,
  colour,
  leading,
  trailing,
  action,
  children,
  ...press
}: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} colour={colour} />)}
      <View style={styles.words}>
        <Text variant="strong" colour={colour} numberOfLines={titleLines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" colour="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined && press.onPress && !action ? (
        <Icon name="chevron-right" colour="muted" />
      ) : (
        trailing
      )}
    </>
  );
  const style = [styles.content, action ? styles.beforeAction : null];
  return (
    <View style={styles.row}>
      {press.onPress ? (
        <Press {...press} style={style}>
          {content}
        </Press>
      ) : (
        <View style={style}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    backgroundColor: colours.block,
    borderColor: colours.rule,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  beforeAction: { paddingRight: 4 },
  words: { flex: 1 },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
}));
