export { reportCrash, startCrashReports } from './crash.service';
