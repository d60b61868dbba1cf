// The Home tab: the dashboard, or an engineer's assignments.
import { Assignments } from '../components/home/Assignments.js';
import { Dashboard } from '../components/home/Dashboard.js';
import { usePermission } from '../contexts/UserContext.js';

export function HomeScreen() {
  return usePermission('readAllUnits') ? <Dashboard /> : <Assignments />;
}
