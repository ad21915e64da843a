import { Button } from '../button';
import { useOnEnter } from './enter-key';
import { FormError } from './form-error';

/** A form's main button under its error. In a browser, Enter in a one-line input presses it. */
export function SubmitButton({ form, ...button }) {
  useOnEnter(button.disabled ? null : button.onPress);
  return (
    <>
      <FormError form={form} />
      <Button busy={form?.submitting} {...button} />
    </>
  );
}
