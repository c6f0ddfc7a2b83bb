import { ReasonError } from '@roamfold/domain/errors';
import { idSchema } from '@roamfold/domain/validation';
import { getDependencies } from '../src/platform/dependencies.js';
import {
  listOpenReports,
  MAX_LISTED_REPORT_COUNT,
  resolveReport,
} from '../src/safety/moderation.js';

const USAGE = `Usage: GCLOUD_PROJECT=PROJECT_ID npm run moderate -- COMMAND

  list               Print the ${MAX_LISTED_REPORT_COUNT} oldest open reports, one JSON object a line
  remove REPORT_ID   Delete the reported post, comment, template or guide. For an account: disable
                     its sign-in, blank its profile, and delete all of those
  dismiss REPORT_ID  Close the reports on that content and keep it`;

async function printReports() {
  for (const report of await listOpenReports(getDependencies())) {
    const { id, reason, targetPath, reportedUserId, details, excerpt } = report;
    const createdAt = new Date(report.createdAt);
    // JSON escapes the control characters that users' text could send to a terminal.
    console.log(
      JSON.stringify({ id, createdAt, reason, targetPath, reportedUserId, details, excerpt }),
    );
  }
}

async function runCommand([command, reportId, ...extraArguments]) {
  const isList = command === 'list' && !reportId;
  const isResolution =
    ['remove', 'dismiss'].includes(command) && idSchema.safeParse(reportId).success;
  if (!process.env.GCLOUD_PROJECT || extraArguments.length > 0 || !(isList || isResolution)) {
    throw new ReasonError('invalid-input', USAGE);
  }
  if (isList) return printReports();
  const resolution = { reportId, shouldRemove: command === 'remove' };
  const { status, targetPath } = await resolveReport(getDependencies(), resolution);
  return console.log(`${targetPath}: ${status}`);
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof ReasonError ? error.message : error);
  process.exitCode = 1;
}
