import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { COLORS } from '../../domain/palette';
import { createStyles } from './appearance';
import { RADIUS } from './tokens';

const CODE_WIDTH = 272;
/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

function buildModulePath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** Dark on white in both colour schemes, because some scanners cannot read an inverted code. */
export function QrCode({ link }: { link: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { size, path } = useMemo(() => {
    const code = encode(link, { ecc: 'M', border: QUIET_ZONE });
    return { size: code.size, path: buildModulePath(code.data) };
  }, [link]);
  return (
    <View accessible role="img" aria-label={t('sheet.qrCode')} style={styles.frame}>
      <Svg width={CODE_WIDTH} height={CODE_WIDTH} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={COLORS.ink} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: COLORS.card,
  },
}));
