import clsx from 'clsx';
import { useId, type ComponentProps, type ReactNode } from 'react';
import { IoChevronDown, IoClose, IoSearch } from 'react-icons/io5';
import { IconButton } from './Button';
import styles from './Field.module.css';

interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  className?: string;
}

interface ControlAttributes {
  id: string;
  className: string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

function Field({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  renderControl,
}: FieldProps & { renderControl(attributes: ControlAttributes): ReactNode }) {
  const id = useId();
  const messageId = `${id}-message`;
  const message = error || hint;
  return (
    <div className={clsx(styles.field, className)}>
      <label htmlFor={id} className={isLabelHidden ? 'visually-hidden' : styles.label}>
        {label}
      </label>
      {renderControl({
        id,
        className: styles.control,
        'aria-invalid': Boolean(error),
        'aria-describedby': message ? messageId : undefined,
      })}
      {message && (
        <p
          id={messageId}
          role={error ? 'alert' : undefined}
          className={error ? styles.error : styles.hint}
        >
          {message}
        </p>
      )}
    </div>
  );
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  ...props
}: FieldProps & ComponentProps<'input'>) {
  return (
    <Field
      {...{ label, isLabelHidden, hint, error, className }}
      renderControl={(attributes) => (
        <input dir="auto" autoComplete="off" {...attributes} {...props} />
      )}
    />
  );
}

/** Grows with its content, up to eight lines. */
export function TextArea({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  ...props
}: FieldProps & ComponentProps<'textarea'>) {
  return (
    <Field
      {...{ label, isLabelHidden, hint, error, className }}
      renderControl={(attributes) => <textarea dir="auto" rows={1} {...attributes} {...props} />}
    />
  );
}

interface SelectProps<Value extends string> extends FieldProps {
  value: Value;
  options: readonly { value: Value; label: string }[];
  disabled?: boolean;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  value,
  options,
  disabled,
  onChange,
  ...fieldProps
}: SelectProps<Value>) {
  return (
    <Field
      {...fieldProps}
      renderControl={(attributes) => (
        <div className={styles.select}>
          <select
            {...attributes}
            value={value}
            disabled={disabled}
            onChange={(event) => onChange(event.target.value as Value)}
          >
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <IoChevronDown aria-hidden />
        </div>
      )}
    />
  );
}

interface SearchFieldProps extends Omit<ComponentProps<'input'>, 'value' | 'onChange'> {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange, className, ...props }: SearchFieldProps) {
  return (
    <div className={clsx(styles.search, className)}>
      <IoSearch aria-hidden />
      <input
        type="search"
        dir="auto"
        aria-label={label}
        placeholder={label}
        className={styles.control}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        {...props}
      />
      {/* Escape clears a search input, so the button needs no tab stop. */}
      {value && (
        <IconButton
          icon={IoClose}
          label="Clear search"
          size="small"
          tabIndex={-1}
          onMouseDown={(event) => event.preventDefault()}
          onClick={() => onChange('')}
        />
      )}
    </div>
  );
}
