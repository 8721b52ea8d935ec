import backupRoutes from './pages/routes/backupRoutes';
import journalRoutes from './pages/routes/journalRoutes';
import memoryRoutes from './pages/routes/memoryRoutes';
import nativeRoutes from './pages/routes/nativeRoutes';
import prayerRoutes from './pages/routes/prayerRoutes';
import scriptureRoutes from './pages/routes/scriptureRoutes';
import shellRoutes from './pages/routes/shellRoutes';
import syncRoutes from './pages/routes/syncRoutes';
import versesRoutes from './pages/routes/versesRoutes';

export default [
  ...shellRoutes,
  ...scriptureRoutes,
  ...versesRoutes,
  ...memoryRoutes,
  ...prayerRoutes,
  ...journalRoutes,
  ...syncRoutes,
  ...backupRoutes,
  ...nativeRoutes,
];
