import { FIX_TYPES, MAX_FIX_NOTE, type PlaceSummary } from '@crowd/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { DetailPage } from '@/components/ui/detail-page';
import { LeaveGuard } from '@/components/ui/leave-guard';
import { Note } from '@/components/ui/note';
import { PillButton } from '@/components/ui/pill-button';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { layout } from '@/constants/theme';
import { problemsWithDraft, type DraftProblems, type FixDraft } from '@/lib/fix-draft';
import { FIX_WORDS } from '@/lib/fix-words';
import { useSuggestFix } from '@/queries/fixes';
import { useViewing } from '@/stores/viewing';
import { CategoryChoice } from './category-choice';
import { PinHere } from './pin-here';
import { ValueSearch } from './value-search';

interface Props extends Partial<Pick<FixDraft, 'name' | 'category'>> {
  /** With none, the form can only add a place. */
  place?: PlaceSummary;
}

function thank(): void {
  showToast('Sent. A moderator will review it.', {
    label: 'View',
    onPress: () => router.push('/suggestions'),
  });
}

export function FixForm({ place, name = '', category = null }: Props): ReactElement {
  const viewedCity = useViewing((viewing) => viewing.city);
  const [draft, setDraft] = useState<FixDraft>({
    type: place ? 'name' : 'new_place',
    placeId: place?.id ?? '',
    name,
    area: '',
    category,
    note: '',
  });
  const [wasTried, setWasTried] = useState(false);
  const sending = useSuggestFix(thank);
  const { type } = draft;
  const isNew = type === 'new_place';
  const field = type === 'area' ? 'area' : 'name';
  const backTo = place ? (`/place/${place.id}` as const) : '/';
  const found = problemsWithDraft(draft);
  const problems: DraftProblems = wasTried ? found : { note: found.note };
  const change = (part: Partial<FixDraft>): void => setDraft({ ...draft, ...part });

  function send(): void {
    setWasTried(true);
    const [problem] = Object.values(found).filter(Boolean);
    // A toast too, since on a small screen the field may be out of sight.
    if (problem) showToast(problem);
    else sending.mutate(draft);
  }

  return (
    <DetailPage
      title={place ? 'Suggest a fix' : 'Add a place'}
      backTo={backTo}
      footer={<PillButton label="Send for review" busy={sending.isPending} onPress={send} />}
    >
      {place && (
        <>
          <AppText tone="muted">{`${place.name}, ${place.area}`}</AppText>
          <View role="radiogroup" aria-label="What is wrong" style={layout.wrap}>
            {FIX_TYPES.map((choice) => (
              <ChoiceChip
                key={choice}
                role="radio"
                label={FIX_WORDS[choice]}
                selected={choice === type}
                onPress={() => change({ type: choice })}
              />
            ))}
          </View>
        </>
      )}
      {(type === field || isNew) && (
        <ValueSearch
          key={field}
          kind={field}
          label={isNew ? 'Name of the place' : `The right ${field}`}
          city={place?.city ?? viewedCity}
          value={draft[field]}
          error={problems[field]}
          onChange={(value) => change({ [field]: value })}
        />
      )}
      {isNew && (
        <CategoryChoice
          value={draft.category}
          error={problems.category}
          onChange={(chosen) => change({ category: chosen })}
        />
      )}
      {(type === 'position' || isNew) && <PinHere currentPin={isNew ? undefined : place} />}
      {type === 'not_real' && (
        <Note icon="close-circle-outline">It has closed for good, or never existed.</Note>
      )}
      <TextField
        multiline
        label="Note for the moderator (optional)"
        hint={`${draft.note.length} of ${MAX_FIX_NOTE} characters`}
        error={problems.note}
        value={draft.note}
        onChangeText={(note) => change({ note })}
      />
      <LeaveGuard
        work="suggestion"
        changed={draft.name !== name || draft.area !== '' || draft.note !== ''}
        saved={sending.isSuccess}
        backTo={backTo}
      />
    </DetailPage>
  );
}
