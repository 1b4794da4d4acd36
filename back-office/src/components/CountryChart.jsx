import { Bar, BarChart, LabelList, XAxis, YAxis } from 'recharts';
import { formatCount } from '../format.js';

const MOST = 12;

const CountryChart = ({ countries }) => {
  const rest = countries.slice(MOST).reduce((sum, { count }) => sum + count, 0);
  const bars = [
    ...countries.slice(0, MOST),
    ...(rest ? [{ country: 'All others', count: rest }] : []),
  ];
  return (
    <div role="img" aria-label={bars.map(({ country, count }) => `${country} ${count}`).join(', ')}>
      <BarChart
        responsive
        width="100%"
        height={bars.length * 34 + 10}
        data={bars}
        layout="vertical"
        margin={{ right: 56 }}
        accessibilityLayer={false}
      >
        <XAxis type="number" domain={[0, 'dataMax']} hide />
        <YAxis type="category" dataKey="country" width={140} tickLine={false} axisLine={false} />
        <Bar dataKey="count" fill="var(--red)" radius={4} barSize={18} isAnimationActive={false}>
          <LabelList dataKey="count" position="right" formatter={formatCount} fill="var(--text)" />
        </Bar>
      </BarChart>
    </div>
  );
};

export default CountryChart;
