import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../services/api';
import { jobsQuery } from '../services/data';

const POLL_MS = 1000;

const anyRunning = jobs => jobs?.items.some(({ state }) => state === 'running');

// Follows the latest jobs of a task, and reloads the page's data when they end.
export const useJobs = task => {
  const jobs = useQuery({
    ...jobsQuery(task),
    refetchInterval: ({ state }) => anyRunning(state.data) && POLL_MS,
  });
  const running = anyRunning(jobs.data);
  useEffect(
    () => (running ? () => queryClient.invalidateQueries() : undefined),
    [running],
  );
  return jobs;
};
