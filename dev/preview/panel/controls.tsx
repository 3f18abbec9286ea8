import { useState, type ReactElement, type ReactNode } from 'react';

const COPIED_LABEL_MS = 1_500;

interface RowProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Card({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function CheckboxRow({ label, value, onChange }: RowProps<boolean>): ReactElement {
  return (
    <label className="row">
      {label}
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

export function NumberRow({ label, value, onChange }: RowProps<number>): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="number"
        min={0}
        defaultValue={value}
        onChange={({ target }) => onChange(Number(target.value))}
      />
    </label>
  );
}

export function SelectRow<Value extends string>({
  label,
  value,
  options,
  onChange,
}: RowProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <label className="row">
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function CopyRow({ text, className }: { text: string; className?: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  const copyText = async (): Promise<void> => {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), COPIED_LABEL_MS);
  };
  return (
    <div className="row">
      <span className={className}>{text}</span>
      <button onClick={copyText}>{isCopied ? 'Copied' : 'Copy'}</button>
    </div>
  );
}
