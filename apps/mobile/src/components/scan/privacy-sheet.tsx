import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { layout, space } from '@/constants/theme';

interface Props {
  open: boolean;
  /** False while only trying the counter. */
  sends: boolean;
  onClose: () => void;
}

/** Written to be turned round and shown to someone who asks what the camera is for. */
export function PrivacySheet({ open, sends, onClose }: Props): ReactElement {
  const facts: [IconName, string][] = [
    ['eye-off-outline', 'No photo or video is kept or sent.'],
    ['person-outline', 'Nobody is recognised. The counting happens on this phone.'],
    [
      'people-outline',
      sends ? 'It sends only a number, and where I am standing.' : 'Nothing is sent at all.',
    ],
    ['videocam-off-outline', 'The camera is off while you read this.'],
  ];
  return (
    <Sheet open={open} title="If someone asks" onClose={onClose}>
      <AppText size="hero">I’m not recording. I’m counting how busy it is.</AppText>
      {facts.map(([icon, fact]) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={24} />
          <AppText size="lead" style={layout.shrink}>
            {fact}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fact: { ...layout.row, gap: space.md, paddingVertical: space.xs },
});
