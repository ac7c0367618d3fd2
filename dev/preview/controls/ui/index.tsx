import Copy from 'iconsax-react-native/dist/esm/Copy';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import { type ComponentProps, type PropsWithChildren, type ReactElement, useState } from 'react';

import { Icon, type IconName } from '../../../../mobile/src/components/ui/icon';
import styles from './ui.module.css';

export function Card({
  title,
  icon,
  children,
}: PropsWithChildren<{ title: string; icon: IconName }>): ReactElement {
  return (
    <section aria-label={title} className={styles.card}>
      <header>
        <Icon name={icon} size={20} variant="Bold" />
        <h2>{title}</h2>
      </header>
      {children}
    </section>
  );
}

export function Row({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <div role="group" aria-label={label} className={styles.row}>
      <span>{label}</span>
      <ButtonGroup>{children}</ButtonGroup>
    </div>
  );
}

export function ButtonGroup({ children }: PropsWithChildren): ReactElement {
  return <div className={styles.buttonGroup}>{children}</div>;
}

export function Note({ children }: PropsWithChildren): ReactElement {
  return <p className={styles.note}>{children}</p>;
}

export function PillButton({
  isFilled = false,
  ...props
}: ComponentProps<'button'> & { isFilled?: boolean }): ReactElement {
  return <button className={styles.button} data-filled={isFilled} {...props} />;
}

export function Select(props: ComponentProps<'select'>): ReactElement {
  return <select className={styles.field} {...props} />;
}

export function Input(props: ComponentProps<'input'>): ReactElement {
  return <input className={styles.field} {...props} />;
}

export interface SwitchProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, isDisabled, onChange }: SwitchProps): ReactElement {
  return (
    <label className={styles.row}>
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        className={styles.switch}
        checked={isOn}
        disabled={isDisabled}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

export function CopyButton({ text }: { text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  const StatusIcon = isCopied ? TickCircle : Copy;

  async function copyText(): Promise<void> {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
  }

  return (
    <button
      className={styles.copy}
      aria-label={`Copy ${text}`}
      onClick={copyText}
      onBlur={() => setIsCopied(false)}
    >
      {text}
      <StatusIcon size={14} color="currentColor" />
    </button>
  );
}
