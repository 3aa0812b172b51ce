import * as v from 'valibot';

/** Names the path and the rule of each issue. valibot's own messages quote the value, which can be private. */
export function describeIssues(issues: readonly v.GenericIssue[]): string {
  return issues.map((issue) => `${v.getDotPath(issue) ?? 'value'} (${issue.type})`).join(', ');
}
