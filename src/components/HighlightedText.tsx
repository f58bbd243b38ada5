import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextRange } from '../../domain/api';
import { isolateNumberRuns } from '../../domain/bidi';
import type { Language } from '../../domain/languages';
import { useColors } from './appearance';
import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  lang: Language;
  ranges?: TextRange[];
}

export function HighlightedText({ text, ranges = [], ...props }: HighlightedTextProps): ReactNode {
  const colors = useColors();
  const spans: ReactNode[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    spans.push(
      isolateNumberRuns(text.slice(offset, start), props.lang),
      <Text key={start} testID="highlight" style={{ backgroundColor: colors.highlight }}>
        {text.slice(start, end)}
      </Text>,
    );
    offset = end;
  }
  return (
    <AppText {...props}>
      {spans}
      {isolateNumberRuns(text.slice(offset), props.lang)}
    </AppText>
  );
}
