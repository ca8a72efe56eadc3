import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { messageOf, Unreachable } from '@/api/errors';
import { colour, corner, layout, space } from '@/constants/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { PillButton } from './pill-button';

interface Props {
  /** Left out where room is short. */
  icon?: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyView({ icon, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.view}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={28} />
        </View>
      )}
      <AppText size="lead" centred>
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" centred>
          {message}
        </AppText>
      ) : null}
      {action && <PillButton compact style={styles.action} {...action} />}
    </View>
  );
}

export function FailureView(props: { error: unknown; onRetry: () => void }): ReactElement {
  const isOffline = props.error instanceof Unreachable;
  return (
    <EmptyView
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'You’re offline' : 'That didn’t load'}
      message={messageOf(props.error)}
      action={{ label: 'Try again', onPress: props.onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  view: { ...layout.centred, gap: space.xs, padding: space.xl },
  disc: {
    ...layout.centred,
    width: 64,
    height: 64,
    marginBottom: space.sm,
    borderRadius: corner.pill,
    backgroundColor: colour.veil,
  },
  action: { marginTop: space.md },
});
