import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, type StringSchema } from 'yup';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import type { TextFieldProps } from '../common/TextField';

interface SingleFieldFormProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'autoCapitalize'> {
  schema: StringSchema<string>;
  submitLabel: string;
  onSubmit: (text: string) => void;
}

export function SingleFieldForm({
  schema,
  submitLabel,
  onSubmit,
  ...fieldProps
}: SingleFieldFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { text: '' },
    resolver: yupResolver(object({ text: schema })),
  });
  const submitForm = handleSubmit(({ text }) => onSubmit(text));

  return (
    <>
      <FormTextField
        {...fieldProps}
        control={control}
        name="text"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} variant="soft" onPress={submitForm} />
    </>
  );
}
