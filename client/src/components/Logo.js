import Svg, { Path } from 'react-native-svg';
import { LOGO_PATHS, LOGO_SIZE } from '../styles/logo';
import { useTheme } from '../styles/theme';

/** The Roamfold mark, for navy backgrounds. */
export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      {LOGO_PATHS.map(({ d, color }) => (
        <Path key={d} d={d} fill={colors[color]} />
      ))}
    </Svg>
  );
}
