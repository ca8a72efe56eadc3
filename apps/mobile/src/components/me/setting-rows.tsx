import { CITIES, CITY_CODES } from '@crowd/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { TitledBlock } from '@/components/ui/titled-block';
import { layout } from '@/constants/theme';
import { allowAlerts } from '@/lib/alerts';
import { useUpdateMe } from '@/queries/account';
import { askForLocation } from '@/stores/position';
import { useUser } from '@/stores/session';
import { BlockedSheet } from './blocked-sheet';

interface SwitchProps extends Pick<ComponentProps<typeof SwitchRow>, 'icon' | 'title' | 'detail'> {
  setting: 'notificationsOn' | 'shareLocation' | 'hiddenFromBoard';
  /** Asks for the phone's permission, when the switch goes on. */
  permit?: () => Promise<void>;
}

function SettingSwitch({ setting, permit, ...row }: SwitchProps): ReactElement {
  const user = useUser();
  const { mutate, isPending, variables } = useUpdateMe();
  return (
    <SwitchRow
      {...row}
      value={isPending ? Boolean(variables[setting]) : user[setting]}
      disabled={isPending}
      onChange={(on) => {
        mutate({ [setting]: on });
        if (on) void permit?.();
      }}
    />
  );
}

function HomeCities({ onChosen }: { onChosen: () => void }): ReactElement {
  const user = useUser();
  const { mutate, isPending } = useUpdateMe();
  return (
    <>
      <AppText tone="muted">All your XP counts on this city’s board, wherever you scan.</AppText>
      <View role="radiogroup" aria-label="Home city" style={layout.wrap}>
        {CITY_CODES.map((city) => (
          <ChoiceChip
            key={city}
            role="radio"
            label={CITIES[city].name}
            selected={city === user.city}
            disabled={isPending}
            onPress={() => mutate({ city }, { onSuccess: onChosen })}
          />
        ))}
      </View>
    </>
  );
}

export function SettingRows(): ReactElement {
  const { city } = useUser();
  const [sheet, setSheet] = useState<'city' | 'blocked' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <TitledBlock title="Settings">
      <View>
        <SettingSwitch
          setting="notificationsOn"
          icon="notifications-outline"
          title="Notifications"
          detail="Watches, plans and friends"
          permit={allowAlerts}
        />
        <SettingSwitch
          setting="shareLocation"
          icon="location-outline"
          title="Share location"
          detail="Friends in a plan see when you arrive"
          permit={askForLocation}
        />
        <SettingSwitch
          setting="hiddenFromBoard"
          icon="eye-off-outline"
          title="Hide from the leaderboard"
        />
        <ListRow
          icon="home-outline"
          title="Home city"
          detail={CITIES[city].name}
          onPress={() => setSheet('city')}
        />
        <ListRow icon="ban-outline" title="Blocked people" onPress={() => setSheet('blocked')} />
      </View>
      <Sheet open={sheet === 'city'} title="Home city" onClose={close}>
        <HomeCities onChosen={close} />
      </Sheet>
      {sheet === 'blocked' && <BlockedSheet onClose={close} />}
    </TitledBlock>
  );
}
