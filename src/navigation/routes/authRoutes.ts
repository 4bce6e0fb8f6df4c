export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  EnterCode: { email: string };
  ProfileSetup: undefined;
};
