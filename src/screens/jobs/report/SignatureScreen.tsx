import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { Card } from '../../../components/Card';
import { TextButton } from '../../../components/controls/Button';
import { FieldFrame } from '../../../components/form/Field';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import {
  appendPoint,
  SIGNATURE_SIZE,
  signatureFormSchema,
  type Point,
  type SignatureInput,
} from '../../../domain/signature';
import { useService } from '../../../hooks/useService';
import type { ScreenProps } from '../../../navigation/routes';
import { signReport } from '../../../services/signatures';
import { RADIUS } from '../../../theme/metrics';
import { getColor } from '../../../theme/theme';
import { SignatureDrawing } from './SignatureDrawing';

const Pad = styled.View`
  aspect-ratio: ${SIGNATURE_SIZE.width / SIGNATURE_SIZE.height};
  border: 1px dashed ${getColor('inputBorder')};
  border-radius: ${RADIUS.input}px;
`;

function SignatureField({
  form,
}: {
  form: SchemaForm<SignatureInput, SignatureInput>;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'pathData' });
  const [padWidth, setPadWidth] = useState(SIGNATURE_SIZE.width);

  function addPoint({ x, y }: Point, startsStroke: boolean): void {
    const scale = SIGNATURE_SIZE.width / padWidth;
    // Several touch events can arrive between renders, so the path is read from the form.
    field.onChange(
      appendPoint(form.getValues('pathData'), { x: x * scale, y: y * scale }, startsStroke),
    );
  }

  const stroke = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => addPoint(touch, true))
    .onUpdate((touch) => addPoint(touch, false));

  return (
    <>
      <FieldFrame
        label={t('signature.title')}
        hint={t('signature.statement')}
        error={fieldState.error}
      >
        <GestureDetector gesture={stroke}>
          <Pad
            accessible
            role="img"
            aria-label={t('signature.pad')}
            collapsable={false}
            onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
          >
            <SignatureDrawing pathData={field.value} />
          </Pad>
        </GestureDetector>
      </FieldFrame>
      <TextButton
        label={t('common.clear')}
        disabled={field.value === ''}
        onPress={() => field.onChange('')}
      />
    </>
  );
}

export function SignatureScreen({ navigation, route }: ScreenProps<'Signature'>): ReactElement {
  const { t } = useTranslation();
  const { jobId, clientName } = route.params;
  const form = useSchemaForm(signatureFormSchema, { signerName: clientName, pathData: '' });
  const runSignReport = useService(signReport);

  async function saveSignature(input: SignatureInput): Promise<void> {
    await runSignReport(jobId, input);
    navigation.goBack();
  }

  return (
    <FormScreen title={t('signature.title')} form={form} onSubmit={saveSignature}>
      <Card>
        <TextField
          control={form.control}
          name="signerName"
          label={t('signature.signerName')}
          autoCapitalize="words"
          selectTextOnFocus
        />
        <SignatureField form={form} />
      </Card>
    </FormScreen>
  );
}
