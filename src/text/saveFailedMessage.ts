export const SAVE_FAILED_MESSAGE = {
  title: 'That could not be saved',
  detail: 'Check that your phone has free space, then try again.',
}
