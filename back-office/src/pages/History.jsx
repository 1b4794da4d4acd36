import { Link } from 'react-router';
import { readNumber } from '@owners/rules';
import { HistoryTable } from '../components/HistoryTable.jsx';
import { Notice, Page, SearchBox } from '../components/Page.jsx';
import { useAddressState } from '../useAddressState.js';

export const History = () => {
  const [typed, setTyped] = useAddressState('car');
  const number = readNumber(typed);
  return (
    <Page title="History">
      <div className="tools">
        <SearchBox label="Only this car: number or VIN" value={typed} onChange={setTyped} />
        <span className="quiet">
          One member’s history is on their page, under <Link to="/members">Members</Link>.
        </span>
      </div>
      {typed.trim() && !number ? (
        <Notice tone="bad">Not a valid number</Notice>
      ) : (
        <HistoryTable filter={{ vin_number: number }} />
      )}
    </Page>
  );
};
