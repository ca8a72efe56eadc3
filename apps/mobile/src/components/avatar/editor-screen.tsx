import { accessoriesAmong, isUnlocked, paletteFor } from '@crowd/core';
import { Stack } from 'expo-router';
import { useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DetailPage } from '@/components/ui/detail-page';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { PillButton } from '@/components/ui/pill-button';
import { RoundButton } from '@/components/ui/round-button';
import { colour, corner, layout, space } from '@/constants/theme';
import { isSameDrawing, newSketch, sketchAfter } from '@/lib/sketch';
import { useSaveAvatar } from '@/queries/rewards';
import { useUser } from '@/stores/session';
import { AccessoryList } from './accessory-list';
import { PalettePicker } from './palette-picker';
import { PixelAvatar } from './pixel-avatar';
import { PixelCanvas } from './pixel-canvas';

/** On iOS a stroke to the right would otherwise swipe the screen away. */
const NO_SWIPE_BACK = { gestureEnabled: false };
const TOOLS = [
  { tool: 'pen', icon: 'brush', label: 'Pen' },
  { tool: 'fill', icon: 'color-fill', label: 'Fill' },
] as const;

export function EditorScreen(): ReactElement {
  const { avatar, xp } = useUser();
  const [sketch, step] = useReducer(sketchAfter, avatar, newSketch);
  const saving = useSaveAvatar();

  // A void can lock an accessory again while the editor is open.
  const worn = accessoriesAmong(sketch.drawing.accessories).filter((each) => isUnlocked(each, xp));
  const drawing = { pixels: sketch.drawing.pixels, accessories: worn.map(({ id }) => id) };
  const colourPack = worn.filter(({ kind }) => kind === 'colour').map(({ id }) => id);
  const changed = !isSameDrawing(drawing, avatar);

  return (
    <DetailPage
      backTo="/me"
      actions={
        <View style={styles.tools}>
          {TOOLS.map(({ tool, ...button }) => (
            <RoundButton
              key={tool}
              flat
              {...button}
              role="radio"
              aria-checked={tool === sketch.tool}
              selected={tool === sketch.tool}
              onPress={() => step({ type: 'choose', choice: { tool } })}
            />
          ))}
          <RoundButton
            flat
            icon="arrow-undo"
            label="Undo"
            disabled={sketch.earlier.length === 0}
            onPress={() => step({ type: 'undo' })}
          />
          <View accessible role="img" aria-label="Preview">
            <PixelAvatar avatar={drawing} size={48} />
          </View>
        </View>
      }
      footer={
        <PillButton
          label="Save avatar"
          disabled={!changed && !saving.isPending}
          busy={saving.isPending}
          onPress={() => saving.mutate(drawing)}
        />
      }
    >
      <Stack.Screen options={NO_SWIPE_BACK} />
      <View style={styles.easel}>
        <PixelCanvas drawing={{ ...drawing, accessories: colourPack }} onStep={step} />
        <PalettePicker
          palette={paletteFor(colourPack)}
          digit={sketch.digit}
          onChange={(digit) => step({ type: 'choose', choice: { digit } })}
        />
      </View>
      <AccessoryList
        drawing={drawing}
        xp={xp}
        onToggle={(accessory) => step({ type: 'wear', accessory })}
      />
      <LeaveGuard
        work="drawing"
        changed={changed}
        saved={saving.isSuccess && !changed}
        backTo="/me"
      />
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  tools: {
    ...layout.row,
    padding: space.xs,
    marginTop: -space.xs,
    borderRadius: corner.lg,
    backgroundColor: colour.panel,
  },
  easel: { gap: space.md },
});
