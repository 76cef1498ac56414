export { DiscardGuard } from './discard-guard';
export { FieldError } from './field-error';
export { Form, FormError, SubmitButton, useForm } from './form';
export { PasswordField } from './password-field';
export { textRule } from './text-rule';
export { TextField } from './text-field';
