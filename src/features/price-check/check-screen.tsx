import { useState } from 'react';
import { useEventOnOpen } from '@/features/app-state/use-analytics';
import { BLANK_QUESTION, missingFrom, type CheckForm } from './check-form';
import { CheckPage } from './check-page';
import { DistrictChooser } from './district-chooser';
import { useCheckForm } from './use-check-form';
import { useOutcome } from './use-outcome';
import { useSavedCheck } from './use-saved-check';

export function CheckScreen() {
  const check = useCheckForm();
  const state = useOutcome(check);
  const saved = useSavedCheck(check, state);
  const [isChoosing, setChoosing] = useState(false);
  useEventOnOpen('price-check');

  function onChange(change: Partial<CheckForm>) {
    saved.noteEdit();
    check.onChange(change);
    setChoosing(false);
  }

  function startAgain() {
    saved.forgetEdit();
    check.load(BLANK_QUESTION);
  }

  const hasPlace = !missingFrom(check.draft).includes('district');
  return isChoosing || !hasPlace ? (
    <DistrictChooser
      near={state.municipality?.centre}
      onChoose={onChange}
      onCancel={hasPlace ? () => setChoosing(false) : undefined}
    />
  ) : (
    <CheckPage
      check={{ ...check, onChange }}
      state={state}
      saved={saved}
      onChangePlace={() => setChoosing(true)}
      onStartAgain={startAgain}
    />
  );
}
