import { useState, type ReactNode } from 'react';

import { Button } from '@/design/Button';
import { Dialog } from '@/design/Dialog';
import { text } from '@/i18n/text';
import { useActions } from '@/store/hooks';

const deleteText = text.settings.deleteAll;

export function DeleteAllButton(): ReactNode {
  const { deleteAllData } = useActions();
  const [step, setStep] = useState<'first' | 'final' | null>(null);

  function confirmStep(): void {
    setStep(step === 'first' ? 'final' : null);
    if (step === 'final') void deleteAllData();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash"
        label={deleteText.action}
        onPress={() => setStep('first')}
      />
      {step && (
        <Dialog
          title={deleteText[step].title}
          message={deleteText[step].message}
          actions={[{ label: deleteText[step].confirm, variant: 'danger', onPress: confirmStep }]}
          dismissLabel={deleteText.cancel}
          onDismiss={() => setStep(null)}
        />
      )}
    </>
  );
}
