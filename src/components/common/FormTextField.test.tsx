import { buildTextSchema } from '@footing/domain/validation';
import { yupResolver } from '@hookform/resolvers/yup';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { ComponentProviders } from '../../../tests/support/ComponentProviders';
import { FormTextField } from './FormTextField';

function TitleForm() {
  const { control } = useForm({
    mode: 'onBlur',
    defaultValues: { title: '' },
    resolver: yupResolver(object({ title: buildTextSchema(5) })),
  });
  return <FormTextField control={control} name="title" label="Title" maxLength={5} />;
}

describe('FormTextField with text over maxLength', () => {
  beforeEach(async () => {
    render(<TitleForm />, { wrapper: ComponentProviders });
    await userEvent.type(screen.getByLabelText('Title'), 'Payroll');
  });

  it('keeps the whole text', () => {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Payroll');
  });

  it('shows the length and the limit', () => {
    expect(screen.getByText('7 / 5')).toBeOnTheScreen();
  });

  it("translates the schema's message", async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent('This is too long. Shorten it to continue.');
  });
});
