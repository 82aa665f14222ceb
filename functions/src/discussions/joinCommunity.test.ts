import { getSubjectCommunityId } from '@belfry/core/discussions/listEligibleCommunities';
import { describe, expect, it } from 'vitest';

import { seedEnrolment } from '../../../dev/seed/seedEnrolment';
import { createInstitutionRecord, LINEAR_ALGEBRA } from '../../../test/support/discussionsRecords';
import { createListedInstitution, createMember } from '../../../test/support/discussionsServer';
import { createStudent, readDocument, serverServices } from '../../../test/support/server';
import { joinCommunity } from './joinCommunity';
import { appointModerator, leaveCommunity } from './memberships';

const { firestore } = serverServices;
const REFUSED = { ok: false, refusal: 'not_eligible' };

/** Returns the student's membership key for the course, and the course's document. */
async function enrolStudent(institution, course = LINEAR_ALGEBRA, courseSource = 'portal') {
  const { userId } = await createStudent();
  await seedEnrolment(firestore, { userId, institution, courses: [course], courseSource });
  const [document] = (await firestore.collection(`users/${userId}/courses`).get()).docs;
  return {
    userId,
    communityId: getSubjectCommunityId(document.data()),
    courseReference: document.ref,
  };
}

function readCommunity({ communityId }) {
  return readDocument(`communities/${communityId}`);
}

describe('joinCommunity', () => {
  it('puts classmates in one community, however their portals write the code', async () => {
    const institution = await createListedInstitution();
    const first = await enrolStudent(institution, { code: '193.A52', title: 'Ethics' });
    const second = await enrolStudent(institution, { code: '193a52', title: 'Ethik' });

    await joinCommunity(serverServices, first);
    await joinCommunity(serverServices, second);

    expect(await readCommunity(first)).toMatchObject({ title: 'Ethics', memberCount: 2 });
  });

  it('counts a student who joins twice once', async () => {
    const student = await enrolStudent(await createListedInstitution());

    await joinCommunity(serverServices, student);
    await joinCommunity(serverServices, student);

    expect(await readCommunity(student)).toMatchObject({ memberCount: 1 });
  });

  it('publishes the imported title, not the one that the student typed', async () => {
    const student = await enrolStudent(await createListedInstitution());
    await student.courseReference.update({ 'overrides.title': 'My least favourite' });

    await joinCommunity(serverServices, student);

    expect(await readCommunity(student)).toMatchObject({ title: 'Linear Algebra' });
    expect(await readDocument(`courses/${student.communityId}`)).toMatchObject({
      title: 'Linear Algebra',
    });
  });

  it('never publishes a title from a personal feed', async () => {
    const student = await enrolStudent(
      await createListedInstitution(),
      { code: '104.218', title: 'Therapy' },
      'feed',
    );

    expect(await joinCommunity(serverServices, student)).toEqual(REFUSED);
    expect(await readCommunity(student)).toBeUndefined();
    expect(await readDocument(`courses/${student.communityId}`)).toBeUndefined();
  });

  it('refuses an institution that only the connection claims to be listed', async () => {
    const student = await enrolStudent(createInstitutionRecord());

    expect(await joinCommunity(serverServices, student)).toEqual(REFUSED);
  });

  it('refuses a student whose connection is deleted', async () => {
    const institution = await createListedInstitution();
    const student = await enrolStudent(institution);
    await firestore
      .doc(`connections/${student.userId}_${institution.id}`)
      .update({ deleted: true });

    expect(await joinCommunity(serverServices, student)).toEqual(REFUSED);
  });

  it('refuses the community of another university', async () => {
    const { userId } = await enrolStudent(await createListedInstitution());
    const otherInstitution = await createListedInstitution();

    expect(
      await joinCommunity(serverServices, { userId, communityId: otherInstitution.id }),
    ).toEqual(REFUSED);
  });
});

describe('appointModerator', () => {
  async function createModerator() {
    const institution = await createListedInstitution();
    const key = { userId: (await createMember(institution)).userId, communityId: institution.id };
    await appointModerator(serverServices, key);
    return key;
  }

  it('gives a role that a repeated join keeps', async () => {
    const moderator = await createModerator();

    await joinCommunity(serverServices, moderator);

    expect(await readCommunity(moderator)).toMatchObject({
      memberCount: 1,
      moderatorIds: [moderator.userId],
    });
  });

  it('gives a role that ends with the membership', async () => {
    const moderator = await createModerator();

    await leaveCommunity(serverServices, moderator);

    expect(await readCommunity(moderator)).toMatchObject({ memberCount: 0, moderatorIds: [] });
  });

  it('rejects an unknown community', async () => {
    const { userId } = await createStudent();

    await expect(
      appointModerator(serverServices, { userId, communityId: 'unknown' }),
    ).rejects.toThrow('Community unknown does not exist');
  });
});
