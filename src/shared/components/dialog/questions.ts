import type { Tone } from '../../../theme';
import type { IconName } from '../ui/Icon';

interface Wording {
  title: string;
  message?: string;
  icon?: IconName;
}

export interface Confirmation extends Wording {
  confirmLabel?: string;
  cancelLabel?: string;
  tone?: Tone;
  /** Runs while the dialog shows that it is busy. If it throws, the dialog stays and says why. */
  action?: () => unknown;
}

export interface ReasonRequest extends Omit<Confirmation, 'action'> {
  label?: string;
  /** Common reasons, each one tap away. */
  suggestions?: readonly string[];
  /** Accepts a blank. */
  optional?: boolean;
  action?: (reason: string) => unknown;
}

export interface MenuChoice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

export interface Menu<Value> extends Wording {
  choices: readonly MenuChoice<Value>[];
}

type Question =
  | (ReasonRequest & { kind: 'confirm' | 'reason' })
  | (Menu<string> & { kind: 'menu' });

export type OpenQuestion = Question & {
  id: number;
  /** Null declines. */
  answer: (value: string | null) => void;
};

let waiting: OpenQuestion[] = [];
let hosts: string[] = [];
let asked = 0;
const listeners = new Set<() => void>();

function announce(): void {
  listeners.forEach(listener => listener());
}

/** Registers a place where questions can show. The newest one inside a dialog shows them. */
export function hostQuestions(
  host: string,
  inDialog: boolean,
  listener: () => void,
): () => void {
  hosts = inDialog ? [...hosts, host] : [host, ...hosts];
  listeners.add(listener);
  announce();
  return () => {
    hosts = hosts.filter(each => each !== host);
    listeners.delete(listener);
    if (hosts.length === 0) {
      waiting.forEach(question => question.answer(null));
    }
    announce();
  };
}

export function questionFor(host: string): OpenQuestion | undefined {
  return hosts[hosts.length - 1] === host ? waiting[0] : undefined;
}

function ask(question: Question): Promise<string | null> {
  // A double tap asks twice, and must not be answered twice.
  if (waiting.some(({ title }) => title === question.title)) {
    return Promise.resolve(null);
  }
  return new Promise(resolve => {
    const id = ++asked;
    const answer = (value: string | null): void => {
      waiting = waiting.filter(each => each.id !== id);
      announce();
      resolve(value);
    };
    waiting = [...waiting, { ...question, id, answer }];
    announce();
  });
}

export async function confirm(question: Confirmation): Promise<boolean> {
  return (await ask({ ...question, kind: 'confirm' })) !== null;
}

export function askReason(question: ReasonRequest): Promise<string | null> {
  return ask({ ...question, kind: 'reason' });
}

export async function chooseOne<const Value extends string>(
  menu: Menu<Value>,
): Promise<Value | null> {
  const answer = await ask({ ...menu, kind: 'menu' });
  return menu.choices.find(({ value }) => value === answer)?.value ?? null;
}
