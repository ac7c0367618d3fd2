export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

export interface PreviewBlock {
  id: string;
  label: string;
  status: 'active' | 'retired';
  payload: string;
}

export interface PreviewOrganisation {
  id: string;
  name: string;
  inviteCode: string;
  blocks: PreviewBlock[];
}

/** The response of the development tools server's `GET /preview-data`. */
export interface PreviewData {
  testPassword: string;
  testLogins: TestLogin[];
  latestSignInCode: { recipient: string; code: string } | null;
  /** Oldest first. */
  organisations: PreviewOrganisation[];
}
