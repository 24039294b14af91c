import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, Platform } from 'react-native';

import type { Translate } from '@/i18n/translator';

import { Button, type ButtonProps } from '../controls/button';
import { DOUBLE_TAP_MS } from '../controls/tap-shield';
import type { Action } from '../controls/use-action';
import { Box } from '../layout/box';
import { Pair } from '../layout/layout';
import { useLocale } from '../theme/locale';
import { useProvided } from '../theme/use-provided';
import { type OptionLook, OptionRow } from './option-row';
import { Sheet } from './sheet';

interface Question {
  title: string;
  message?: string;
}

export interface Confirmation extends Question {
  confirm: string;
  /** Null for a notice that has only the one button. */
  cancel?: string | null;
  destructive?: boolean;
}

export type Option<Value> = OptionLook & { value: Value };
export type MenuAction = OptionLook & { onPress: Action };

const DialogContext = createContext<ReturnType<typeof createDialogs> | null>(null);

/** Each dialog is a promise that settles as it closes, so a flow reads from top to bottom. */
export function useDialogs() {
  return useProvided(DialogContext);
}

export function DialogProvider({ children }: PropsWithChildren) {
  const { t } = useLocale();
  const [sheet, setSheet] = useState<ReactNode>(null);
  const dialogs = useMemo(() => createDialogs(setSheet, t), [t]);
  return (
    <DialogContext value={dialogs}>
      {/* TalkBack would otherwise wander into the screen behind the sheet. */}
      <Box style={fill} aria-hidden={Platform.OS === 'android' && sheet !== null}>
        {children}
      </Box>
      {sheet}
    </DialogContext>
  );
}

const fill = { flex: 1 };

function createDialogs(setSheet: (sheet: ReactNode) => void, t: Translate) {
  let dismissOpenSheet: (() => void) | undefined;
  let opened = 0;

  /** Shows any content under a question. Gives undefined when the user dismisses it. */
  function ask<Answer>(
    question: Question,
    content: (answer: (value: Answer) => void) => ReactNode,
  ) {
    dismissOpenSheet?.();
    Keyboard.dismiss();
    return new Promise<Answer | undefined>((resolve) => {
      const answer = (value?: Answer) => {
        setSheet(null);
        resolve(value);
      };
      dismissOpenSheet = answer;
      setSheet(
        <Sheet
          key={++opened}
          label={question.title}
          message={question.message}
          onDismiss={() => answer()}
        >
          {content(answer)}
        </Sheet>,
      );
    });
  }

  async function confirm({ cancel = t('common.cancel'), ...question }: Confirmation) {
    const isConfirmed = await ask<boolean>(question, (answer) => (
      <Pair padded>
        {cancel !== null && <Button grow label={cancel} onPress={() => answer(false)} />}
        {question.destructive ? (
          <DangerButton label={question.confirm} onPress={() => answer(true)} />
        ) : (
          <Button grow variant="primary" label={question.confirm} onPress={() => answer(true)} />
        )}
      </Pair>
    ));
    return isConfirmed === true;
  }

  function choose<Value>(
    question: Question & { options: readonly Option<Value>[]; chosen?: Value },
  ) {
    return ask<Value>(question, (answer) =>
      question.options.map(({ value, ...look }, index) => (
        <OptionRow
          key={index}
          {...look}
          isChosen={value === question.chosen}
          onPress={() => answer(value)}
        />
      )),
    );
  }

  return {
    ask,
    dismiss: () => dismissOpenSheet?.(),
    confirm,
    choose,
    notice: (question: Question) => confirm({ ...question, confirm: t('common.ok'), cancel: null }),
    confirmDelete: (question: Question) =>
      confirm({ ...question, confirm: t('common.delete'), destructive: true }),
    /** Runs the action that is picked. A `false` among them is left out. */
    async menu(title: string, actions: readonly (MenuAction | false)[]) {
      const options = actions.flatMap((action) => (action ? [{ ...action, value: action }] : []));
      await (await choose({ title, options }))?.onPress();
    },
  };
}

/** Not ready at first, so that neither a double tap nor a key that is pressed twice can destroy. */
function DangerButton(props: ButtonProps) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} grow variant="danger" disabled={!isReady} />;
}
