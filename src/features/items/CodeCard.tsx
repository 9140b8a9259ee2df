import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { validateCode, type CodeForm } from '../../domain/registration';
import { ScanSheet } from '../../scanner/input/ScanSheet';
import { Button } from '../../shared/components/Button';
import { Card } from '../../shared/components/Card';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { TextField } from '../../shared/components/TextField';
import type { CodeRead } from '../../shared/scanTypes';
import { useSession } from '../../sync/SessionContext';
import { CODE_TYPES, toCodeForm } from './codeTypes';
import { describeFieldError } from './describeFieldError';

/** Takes a code and its type, by scan or keyboard, as the `label` field of the enclosing `FormProvider`. */
export function CodeCard(): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const session = useSession();
  const [isScanning, setIsScanning] = useState(false);
  const getCodeError = (label: CodeForm): string | undefined =>
    describeFieldError(t, 'code', validateCode(session.view, label));
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<{ label: CodeForm }, 'label'>({ name: 'label', rules: { validate: getCodeError } });

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function handleRead(read: CodeRead): string | null {
    const label = toCodeForm(read);
    const error = getCodeError(label);
    if (error === undefined) onChange(label);
    return error ?? null;
  }

  return (
    <Card>
      <Button
        variant="secondary"
        icon="line-scan"
        label={t(value.code === '' ? 'code.scan' : 'code.scanAgain')}
        onPress={openScanner}
      />
      <TextField
        ref={ref}
        label={t('code.label')}
        value={value.code}
        onChangeText={(code) => onChange({ ...value, code })}
        error={fieldState.error?.message}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SegmentedControl
        accessibilityLabel={t('code.type')}
        options={CODE_TYPES.map((codeType) => ({ value: codeType, label: t(`common:codeType.${codeType}`) }))}
        value={value.codeType}
        onChange={(codeType) => onChange({ ...value, codeType })}
      />
      <ScanSheet
        isVisible={isScanning}
        title={t('code.scan')}
        onRead={handleRead}
        onClose={() => setIsScanning(false)}
      />
    </Card>
  );
}
