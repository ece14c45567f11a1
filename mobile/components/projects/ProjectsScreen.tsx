import { newProject } from '@gtd/core/projects/projects';
import type { RuleInput } from '@gtd/core/records/reader';
import type { Project } from '@gtd/core/records/types';
import { useState } from 'react';
import { useIds } from '@/hooks/records/useRecords';
import { PROJECTS } from '@/stores/records/queries';
import ChoiceChips from '../ChoiceChips';
import AddField from '../lists/AddField';
import Screen from '../Screen';
import ProjectList from './ProjectList';
import { PROJECT_STATUSES } from './statuses';

const EMPTY = {
  active: {
    title: 'No active projects',
    hint: 'A project is any outcome that takes more than one action. Name one above.',
  },
  onhold: {
    title: 'No projects on hold',
    hint: 'Put a project on hold to keep its actions out of Next for a while.',
  },
  done: { title: 'No finished projects', hint: 'Mark a project finished, and it is kept here.' },
};

/** The active projects, and the way to those on hold and finished. */
export default function ProjectsScreen() {
  const [status, setStatus] = useState<Project['status']>('active');

  function add(input: RuleInput, name: string) {
    setStatus('active');
    return newProject(input, name).edits;
  }

  return (
    <Screen
      title="Projects"
      scrollsItself
      pinned={
        <>
          <AddField label="New project" draftKey="newProject" add={add} />
          <ChoiceChips label="" choices={PROJECT_STATUSES} value={status} onChange={setStatus} />
        </>
      }
    >
      <ProjectList key={status} ids={useIds(PROJECTS, status)} empty={EMPTY[status]} />
    </Screen>
  );
}
