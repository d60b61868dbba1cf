// A form's submit button, below the error that belongs to no single field.
import { useFormState } from 'react-hook-form';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

export function SubmitButton({ form, ...buttonProps }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <Button isLoading={isSubmitting} {...buttonProps} />
    </>
  );
}
