import {idSchema} from './fields';

describe('idSchema', () => {
  it.each(['partagas-898', 'member_lesson', 'a.b', '__a'])('accepts %j', id => {
    expect(idSchema.safeParse(id).success).toBe(true);
  });

  it.each(['', 'a/b', '.', '..', '__name__'])('refuses %j', id => {
    expect(idSchema.safeParse(id).success).toBe(false);
  });
});
