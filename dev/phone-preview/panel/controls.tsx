import { useRef, type ReactNode } from 'react';
import type { Simulation } from '../simulation';

export type SectionProps = Simulation;

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section className="section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Row({ children }: { children: ReactNode }) {
  return <div className="row">{children}</div>;
}

export function Note({ children }: { children: ReactNode }) {
  return <p className="note">{children}</p>;
}

export function Button({
  label,
  onClick,
  isDisabled,
}: {
  label: string;
  onClick(): unknown;
  isDisabled?: boolean;
}) {
  return (
    <button type="button" disabled={isDisabled} onClick={() => onClick()}>
      {label}
    </button>
  );
}

export function Toggle({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): unknown;
}) {
  return (
    <label className="field">
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  /** The label of each value. */
  options: Record<Value, string>;
  onChange(value: Value): unknown;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>) {
  return (
    <label className="field">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

interface TextFormProps<Name extends string> {
  fields: Record<Name, { label: string; initialValue?: string }>;
  submitLabel: string;
  onSubmit(values: Record<Name, string>): unknown;
}

export function TextForm<Name extends string>({
  fields,
  submitLabel,
  onSubmit,
}: TextFormProps<Name>) {
  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit(Object.fromEntries(new FormData(event.currentTarget)) as Record<Name, string>);
      }}
    >
      {(Object.keys(fields) as Name[]).map((name) => (
        <label key={name}>
          {fields[name].label}
          <input name={name} defaultValue={fields[name].initialValue} />
        </label>
      ))}
      <button type="submit">{submitLabel}</button>
    </form>
  );
}

export interface ChosenFile {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

async function readFile(file: File): Promise<ChosenFile> {
  return { name: file.name, mime: file.type, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export function FileButton({
  label,
  accept,
  onChoose,
}: {
  label: string;
  accept?: string;
  onChoose(files: ChosenFile[]): unknown;
}) {
  const inputRef = useRef<HTMLInputElement>(null);

  async function readSelection(input: HTMLInputElement) {
    onChoose(await Promise.all(Array.from(input.files ?? [], readFile)));
    input.value = '';
  }

  return (
    <>
      <Button label={label} onClick={() => inputRef.current?.click()} />
      <input
        ref={inputRef}
        type="file"
        accept={accept}
        multiple
        hidden
        onChange={(event) => void readSelection(event.target)}
      />
    </>
  );
}
