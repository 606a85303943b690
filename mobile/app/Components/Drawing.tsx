import { useTheme } from '@Hooks/useTheme';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

const CLOCK = 'M76 66v10l7 5';
const PLUS = 'M76 68v16M68 76h16';
const TICK = 'M68 76l6 6 10-12';
const WARNING = 'M76 67v10M76 84v.5';

/** An outline on a 100 by 100 grid, and the mark in the circle at its corner. */
const DRAWINGS = {
  calendar: [
    'M18 18h58a8 8 0 0 1 8 8v52a8 8 0 0 1-8 8H18a8 8 0 0 1-8-8V26a8 8 0 0 1 8-8zM10 38h74M30 10v16M64 10v16M24 53h10M44 53h10M24 69h10',
    CLOCK,
  ],
  wallet: [
    'M84 44V38a8 8 0 0 0-8-8H18a8 8 0 0 1 0-16h52v16M10 22v54a8 8 0 0 0 8 8h58a8 8 0 0 0 8-8V44H68a6 6 0 0 0 0 12h16',
    PLUS,
  ],
  bill: ['M20 10h56v78l-9-7-10 7-9-7-9 7-10-7-9 7zM33 28h30M33 43h30M33 58h14', CLOCK],
  chart: ['M42 20a33 33 0 1 0 33 33H42zM54 10v31h31A31 31 0 0 0 54 10z', CLOCK],
  company: ['M14 86V14h44v72M58 38h24v48H8M27 30h4M41 30h4M27 45h4M41 45h4M30 86V66h12v20', PLUS],
  people: [
    'M38 18a14 14 0 1 0 0 28 14 14 0 0 0 0-28zM10 84v-6a20 20 0 0 1 20-20h16a20 20 0 0 1 20 20v6M64 20a13 13 0 0 1 0 25',
    PLUS,
  ],
  bank: ['M10 34L47 12l37 22zM20 46v26M38 46v26M56 46v26M74 46v26M10 84h74', PLUS],
  map: ['M10 24l24-10 26 10 24-10v62L60 86 34 76 10 86zM34 14v62M60 24v62', PLUS],
  search: [
    'M44 12a30 30 0 1 0 0 60 30 30 0 0 0 0-60zM28 38a17 17 0 0 1 13-13',
    'M69 69l14 14M83 69L69 83',
  ],
  lock: [
    'M22 40h50a8 8 0 0 1 8 8v30a8 8 0 0 1-8 8H22a8 8 0 0 1-8-8V48a8 8 0 0 1 8-8zM29 40V28a18 18 0 0 1 36 0v12M47 57v12',
    TICK,
  ],
  done: ['M28 74a19 19 0 0 1-3-38 25 25 0 0 1 48 2 18 18 0 0 1-1 36z', TICK],
  problem: ['M28 74a19 19 0 0 1-3-38 25 25 0 0 1 48 2 18 18 0 0 1-1 36z', WARNING],
} as const;

export type DrawingName = keyof typeof DRAWINGS;

export function Drawing({ name, size = 96 }: { name: DrawingName; size?: number }) {
  const { colors } = useTheme();
  const [outline, mark] = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path d={outline} stroke={colors.outline} />
          <Circle cx={76} cy={76} r={18} fill={colors.primary} />
          <Path d={mark} stroke={colors.onFill} />
        </G>
      </Svg>
    </View>
  );
}

/** A dashed line that winds down towards the tab bar's "+". */
export function Trail() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 200" preserveAspectRatio="xMidYMax meet">
      <G fill="none" stroke={colors.accentText} strokeWidth={2} strokeLinecap="round">
        <Path
          d="M112 4c34 34 40 84 8 100-24 11-36-18-14-22 30-5 22 62-24 108"
          strokeDasharray="4 8"
        />
        <Path d="M83 176l-2 15 15-2" strokeLinejoin="round" />
      </G>
    </Svg>
  );
}
