/** Every query key. A key that is the prefix of others selects all of them. */
export const queryKeys = {
  cameraPermission: ['cameraPermission'],
  currentUser: ['currentUser'],
  enrollmentStatus: (serverId: string) => ['enrollmentStatus', serverId],
};
