import { TimeClockScreen } from '../../features/timeClock/TimeClockScreen';
import { Tab } from '../navigators';

export const clockTab = <Tab.Screen name="Clock" component={TimeClockScreen} />;
